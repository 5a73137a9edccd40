import AwesomeAlert from 'react-native-awesome-alerts';

/**
 * The library removes its back-button listener with a call that React Native
 * no longer has, and throws. Its modal hears that button too, so the listener
 * is never added.
 */
export class Alert extends AwesomeAlert {
  override componentDidMount() {}

  override componentWillUnmount() {}
}
