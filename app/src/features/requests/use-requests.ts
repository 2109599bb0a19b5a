import { usePages } from '@/data/pages';

export const useWaitingRequests = () => usePages('GET /requests').items;
