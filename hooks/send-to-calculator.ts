import { router } from 'expo-router';

import { insertIntoLine } from '@/stores/line';

export function sendToCalculator(text: string): void {
  insertIntoLine(text);
  router.dismissTo('/');
}
