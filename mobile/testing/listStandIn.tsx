// LegendList draws no rows until it has been measured, and nothing is measured here.
import { FlatList } from 'react-native';

export const LegendList = (props) => <FlatList initialNumToRender={100} {...props} />;
