import { Component, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { isAndroid, world } from './state';

export const PROVIDER_DEFAULT = undefined;

/** Views keep their props, so a test can read `coordinate` or fire `press` with a `nativeEvent`. */
export default class MapView extends Component<
  ViewProps & { mapType?: string; onMapReady?: () => void }
> {
  animateToRegion = jest.fn();
  animateCamera = jest.fn();
  fitToCoordinates = jest.fn();

  override componentDidMount(): void {
    this.props.onMapReady?.();
  }

  override render(): ReactElement {
    if (isAndroid && !world.device.build.hasGoogleMapsKey) {
      throw new Error('API key not found. On a phone this is a native crash.');
    }
    if (!isAndroid && this.props.mapType === 'none')
      throw new Error('Apple Maps has no map type "none"');
    return <View {...this.props} testID="native-map" />;
  }
}

export const Marker = (props: ViewProps): ReactElement => <View {...props} testID="map-marker" />;
export const Circle = (props: ViewProps): ReactElement => <View {...props} testID="map-circle" />;
export const Polyline = (props: ViewProps): ReactElement => <View {...props} testID="map-line" />;
