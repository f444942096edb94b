import './src/platform/start-up';
import 'expo-router/entry';
