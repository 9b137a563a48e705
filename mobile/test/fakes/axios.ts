import { gzipSync } from 'node:zlib';
import type { AxiosError, AxiosStatic, InternalAxiosRequestConfig } from 'axios';
import { overNetwork } from './network';
import { isAndroid, requireOutsideJest } from './state';

/** The real library in its Node build, so that requests reach a real server. */
const axios = jest.requireActual<AxiosStatic>(requireOutsideJest.resolve('axios'));
const http = axios.getAdapter('http');

/** Both systems gzip text that is marked so. Android takes that mark off any other body. */
function nativeBody({ data, headers }: InternalAxiosRequestConfig): { data?: Buffer } {
  if (headers.get('Content-Encoding') !== 'gzip') return {};
  if (typeof data === 'string') return { data: gzipSync(data) };
  if (isAndroid) headers.delete('Content-Encoding');
  return {};
}

axios.defaults.proxy = false;
axios.defaults.adapter = (config: InternalAxiosRequestConfig) => {
  const networkError = (): Error => new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  if (isAndroid && config.data && !config.headers.getContentType())
    return Promise.reject(networkError());
  const sent = { ...config, ...nativeBody(config) };
  return overNetwork(
    (signal) =>
      http({ ...sent, signal }).catch((error: AxiosError) => {
        // OkHttp's limit on a whole call is not the exception that React Native calls a timeout.
        throw isAndroid && error.code === 'ETIMEDOUT' ? networkError() : error;
      }),
    { signal: config.signal as AbortSignal, held: Boolean(config.params?.wait), networkError },
  );
};

module.exports = axios;
