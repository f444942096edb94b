import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image aria-hidden source={require('@/assets/images/mark.png')} style={{ width: size, height: size }} />;
}
