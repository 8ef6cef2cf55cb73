import { Stack } from 'expo-router';

/** Each screen sets its own header, so adding a route never means editing a layout. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
