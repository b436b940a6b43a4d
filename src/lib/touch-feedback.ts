import { selectionAsync } from 'expo-haptics';
import { report } from './report';

/** The light tick that confirms a choice to a cold or gloved hand. */
export function tick(): void {
  selectionAsync().catch(report);
}
