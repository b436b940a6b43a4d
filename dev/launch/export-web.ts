import { runExpo } from '../../scripts/expo-cli.ts';

await runExpo('dev', ['export', '--platform', 'web']);
