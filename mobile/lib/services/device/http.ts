import axios, { type AxiosAdapter } from 'axios';
import type { Transport } from '../../api/client';
import { cuttable } from './requests';

const send = axios.getAdapter(axios.defaults.adapter);
const adapter: AxiosAdapter = (config) =>
  cuttable(config.signal as AbortSignal | undefined, (signal) => send({ ...config, signal }));

// Android takes Content-Encoding off a body that is not text, so bytes gzipped here would reach the
// server unmarked. Both systems gzip text that carries the header.
export const transport: Transport = { http: axios.create({ adapter }), gzipsText: true };
