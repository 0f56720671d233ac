import { useQuery } from '@tanstack/react-query';

import { accountKeys } from '../config/queryKeys';
import { fetchPage } from '../services/pageService';

export function useServerPage(path) {
  return useQuery({ queryKey: accountKeys.page(path), queryFn: () => fetchPage(path) });
}
