import { useNavigation } from '@react-navigation/native';

import type { RoundSource } from '@/domain/round';

export function useStartRound(): (source: RoundSource) => void {
  const navigation = useNavigation();
  return (source) => navigation.navigate('Study', { source });
}
