import type { Point } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';

import { useSessionStore } from '@/contexts/SessionContext';

import { useSavedPoints, useSetPointSaved } from './useSavedPoints';

interface SaveToggle {
  isSaved: boolean;
  /** Takes a guest to sign-in first, and saves the point if they return signed in. */
  toggleSaved: () => void;
  error: Error | null;
}

export function useSaveToggle(point: Point): SaveToggle {
  const navigation = useNavigation();
  const sessionStore = useSessionStore();
  const isSaved = useSavedPoints().entries.some(({ record }) => record.resourceId === point.id);
  const { mutate: setSaved, error } = useSetPointSaved(point);

  function saveAfterSignIn(): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (sessionStore.getUserId()) setSaved(true);
    });
    navigation.navigate('SignIn', { reason: 'save' });
  }

  return {
    isSaved,
    toggleSaved: () => (sessionStore.getUserId() ? setSaved(!isSaved) : saveAfterSignIn()),
    error,
  };
}
