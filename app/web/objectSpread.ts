/** Replaces Babel's slow helper, which react-native-web calls on every draw. */
export default Object.assign;
