import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenActivity(): (id: string) => void {
  const navigation = useNavigation();
  return useCallback((id) => navigation.navigate('Activity', { id }), [navigation]);
}
