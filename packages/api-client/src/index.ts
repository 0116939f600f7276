export { type ApiClient, type ApiClientOptions, createApiClient, readBody } from "./createApiClient";
export { ApiError, isApiError, isNetworkError, isRefusal, NetworkError } from "./errors";
export type { Schemas } from "./schemas";
export type { TokenStore } from "./authenticatedTransport";
export type { FetchFunction } from "./transport";
