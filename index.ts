// The runtime comes first: an arrival can start the app in the background, where no route is ever loaded.
import './src/providers/runtime/app-runtime';
import 'expo-router/entry';
