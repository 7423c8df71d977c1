import { Image } from 'react-native';

const MARK = require('../../../assets/brand/splash.png') as number;

export function BrandMark({ size }: { size: number }) {
  return <Image aria-hidden source={MARK} style={{ width: size, height: size }} />;
}
