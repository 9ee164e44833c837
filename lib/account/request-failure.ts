// Hooks and screens may not import `api`; this is their view of a failed request.
export { ApiError, type ApiErrorCode } from '@/api/api-error';
