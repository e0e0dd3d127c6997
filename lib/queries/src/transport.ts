import axios, { type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

/** Every generated hook calls through this. The app adds its server's address and the login. */
export const transport: AxiosInstance = axios.create({
  timeout: 20_000,
  paramsSerializer: { indexes: null },
});

export const sendRequest = async <Result>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Result> => {
  const headers = { ...config.headers, ...options?.headers };
  return (await transport.request<Result>({ ...config, ...options, headers })).data;
};

/** Orval looks for this name to type each hook's error. */
export type ErrorType<Problem> = AxiosError<Problem>;
