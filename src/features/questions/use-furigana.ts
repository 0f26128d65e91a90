import { useState } from 'react';

import { useDocument } from '@/hooks/use-document';

export interface FuriganaState {
  isOn: boolean;
  onToggle(): void;
}

/** Furigana visibility for one screen, starting from the stored default. */
export function useFurigana(): FuriganaState {
  const [isOn, setIsOn] = useState(useDocument('settings').furiganaDefault);
  return { isOn, onToggle: () => setIsOn(!isOn) };
}
