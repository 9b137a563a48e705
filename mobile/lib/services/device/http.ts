import axios from 'axios';
import type { Transport } from '../../api/client';

// Android takes Content-Encoding off a body that is not text, so bytes gzipped here would reach the
// server unmarked. Both systems gzip text that carries the header.
export const transport: Transport = { http: axios.create(), gzipsText: true };
