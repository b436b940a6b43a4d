import { useStore } from 'zustand';
import { WORDING, type Wording } from '@/i18n/wording';
import { useApp } from './use-app';

export function useWording(): Wording {
  return useStore(useApp().preferences.state, ({ language }) => WORDING[language]);
}
