// The task comes first: an arrival can start the app in the background, where no route is ever loaded.
import './src/providers/arrival/task';
import 'expo-router/entry';
