import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {Routes} from '../types/routes';

export const Stack = createNativeStackNavigator<Routes>();
