export { createApiClient } from './apiClient';
