import { QueryClient, QueryClientProvider, type DefaultOptions } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

const DEFAULT_OPTIONS: DefaultOptions = {
  mutations: {
    retry: false,
    // By default a request made offline is paused and sent later, when the parent may have left.
    networkMode: 'always',
    // A launch makes only a few account requests, which are not worth a timer each.
    gcTime: Infinity,
  },
};

type Props = { children: ReactNode };

/** Required above `useAccountRequest` and `useCloudSignIn`. */
export function AccountQueryProvider({ children }: Props) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
