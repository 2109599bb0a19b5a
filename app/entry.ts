import './services';
import './launch';
import 'expo-router/entry';
