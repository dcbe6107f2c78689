import 'expo-router/testing-library';

import { ScrollView, View } from 'react-native';

// The real sheet closes only after a layout pass, which Jest lacks, and the library's own mock is
// always open. The Playwright flows use the real one.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/bottomSheet'));

// A virtualised list renders no row until it has measured itself, and Jest has no layout pass.
jest.mocked(View.prototype.measure).mockImplementation(function (this: unknown, callback) {
  callback(0, 0, 390, this instanceof ScrollView ? 844 : 80, 0, 0);
});
