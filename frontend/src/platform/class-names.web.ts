import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

/** In a browser `StyleSheet` is also the function that turns styles into class names and what is left inline. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties | null];

/** A plain element's props for these styles. */
export function styled(...styles: unknown[]): { className: string; style?: CSSProperties } {
  const [className, inline] = resolve(styles);
  return { className, style: inline ?? undefined };
}

/** Takes CSS that React Native has no type for. The suffix `$raw` makes a style the base that all others override. */
export const createCss = StyleSheet.create as <Name extends string>(
  looks: Record<Name, CSSProperties>,
) => Record<Name, object>;

/** What every view is in React Native. */
export const FLEXBOX: CSSProperties = {
  border: '0 solid black',
  boxSizing: 'border-box',
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  minHeight: 0,
  minWidth: 0,
};
