import { useStore } from 'zustand';
import { useApp } from './use-app';

export function useOnline(): boolean {
  return useStore(useApp().conditions, ({ online }) => online);
}
