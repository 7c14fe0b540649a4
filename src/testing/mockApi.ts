import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../services/api';

export const API_URL = 'http://api.test';

export interface MockRequest {
  /** Such as `POST /items/item-1/movements`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: Record<string, unknown>;
  timeoutMs: number | undefined;
}

export type MockReply =
  { status?: number; body?: unknown; headers?: Record<string, string> } | 'networkError';

type Responder = MockReply | ((request: MockRequest) => MockReply | Promise<MockReply>);

export interface MockApi {
  /** Sets, or replaces, the reply to a route. A route without one answers 404. */
  on: (route: string, responder: Responder) => void;
  getRequests: (route: string) => MockRequest[];
  /** While true, every request fails with a network error. */
  isUnreachable: boolean;
}

export function buildErrorReply(status: number, code: ErrorCode, details = {}): MockReply {
  return { status, body: { code, message: code, details } };
}

export function buildListReply(results: unknown[], next: string | null = null): MockReply {
  return { body: { results, next } };
}

/** Replaces the network under axios. Call it before the app starts. */
export function mockApi(): MockApi {
  const responders = new Map<string, Responder>([['GET /health', { status: 204 }]]);
  const requests: MockRequest[] = [];
  const mock: MockApi = {
    on: (route, responder) => void responders.set(route, responder),
    getRequests: (route) => requests.filter((request) => request.route === route),
    isUnreachable: false,
  };

  axios.defaults.adapter = async (config) => {
    if (mock.isUnreachable) return buildResponse(config, 'networkError');
    const request = parseRequest(config);
    requests.push(request);
    const responder = responders.get(request.route) ?? buildErrorReply(404, 'not_found');
    const reply = typeof responder === 'function' ? await responder(request) : responder;
    return buildResponse(config, reply);
  };
  return mock;
}

function parseRequest(config: InternalAxiosRequestConfig): MockRequest {
  const url = new URL(config.url ?? '');
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
    timeoutMs: config.timeout,
  };
}

function buildResponse(config: InternalAxiosRequestConfig, reply: MockReply): AxiosResponse {
  if (reply === 'networkError') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const { status = 200, body, headers = {} } = reply;
  const response = { config, status, statusText: '', headers, data: body };
  if (status >= 400) throw new AxiosError('Bad response', 'ERR_BAD_RESPONSE', config, {}, response);
  return response;
}
