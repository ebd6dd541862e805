import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const layerOptions: NativeStackNavigationOptions = {};

/** A phone's own stack hides the screens behind. */
export { Fragment as Layer } from 'react';
