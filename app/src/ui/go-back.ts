import { router } from 'expo-router';

/** After a reload or a deep link there is nothing to go back to, so `parent` opens instead. */
export function goBack(parent = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
