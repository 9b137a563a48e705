import type { AxiosStatic, InternalAxiosRequestConfig } from 'axios';
import { overNetwork } from './network';
import { isAndroid, requireOutsideJest } from './state';

/** The real library in its Node build, so that requests reach a real server. */
const axios = jest.requireActual<AxiosStatic>(requireOutsideJest.resolve('axios'));
const http = axios.getAdapter('http');

axios.defaults.proxy = false;
axios.defaults.adapter = (config: InternalAxiosRequestConfig) => {
  const networkError = (): Error => new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  if (isAndroid && config.data && !config.headers.getContentType())
    return Promise.reject(networkError());
  return overNetwork(
    config.signal as AbortSignal | undefined,
    (signal) => http({ ...config, signal }),
    networkError,
  );
};

module.exports = axios;
