import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, setTimeout, delays every update by up to a frame in React Native.
notifyManager.setScheduler(queueMicrotask);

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
