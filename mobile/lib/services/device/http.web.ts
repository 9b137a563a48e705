import axios from 'axios';
import type { Transport } from '../../api/client';

export const transport: Transport = { http: axios.create() };
