import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** After a reload or a deep link there is nothing to go back to, so `parent` opens instead. */
export function goBack(parent = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Makes Android's back button do what the screen's own does. */
export function useHardwareBack(leave: (() => void) | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (!leave || Platform.OS !== 'android') return;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        leave();
        return true;
      });
      return () => listening.remove();
    }, [leave]),
  );
}
