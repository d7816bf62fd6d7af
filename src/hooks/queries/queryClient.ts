import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Without networkMode 'always', local reads and writes pause while the device is offline.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // Only this app writes the database, and every write invalidates what it changes.
        staleTime: Infinity,
        retry: false,
        // A failed read reaches the screen's error boundary, which offers "Try again".
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
