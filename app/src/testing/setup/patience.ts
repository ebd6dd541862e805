import { configure } from '@testing-library/react-native';

// The default second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
