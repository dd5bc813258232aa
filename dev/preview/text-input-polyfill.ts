import { TextInput } from 'react-native';

// The bottom sheet calls this React Native function when an input loses focus. react-native-web does not implement it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
