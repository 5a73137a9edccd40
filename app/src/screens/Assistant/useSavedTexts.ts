import { useQuery } from '@tanstack/react-query';
import { useBackend } from '../../hooks/useBackend';
import { fetchSavedTexts } from '../../services/backend/assistant';

export const SAVED_TEXTS = { queryKey: ['savedTexts'] };

export function useSavedTexts() {
  const backend = useBackend();
  return useQuery({ ...SAVED_TEXTS, queryFn: () => fetchSavedTexts(backend) });
}
