// Everything that Home does not need. Metro runs each of these modules when its export is first
// read, so read them only as a screen opens.
export {GestureHandlerRootView} from 'react-native-gesture-handler';
export {CalculatorScreen} from './calculator/CalculatorScreen';
export {CalculatorTitle} from './CalculatorTitle';
export {CatalogScreen} from './CatalogScreen';
export {GeometryScreen} from './GeometryScreen';
export {GraphScreen} from './graph/GraphScreen';
export {HelpScreen} from './HelpScreen';
export {SettingsScreen} from './SettingsScreen';
export {SaveAsScreen} from './vehicles/SaveAsScreen';
export {VehicleDetailScreen} from './vehicles/VehicleDetailScreen';
export {VehicleEditorScreen} from './vehicles/VehicleEditorScreen';
