// The library's own mock leaves out the footer, where a sheet's main button is.
import { ScrollView, TextInput, View } from 'react-native';

const BottomSheet = ({ children, footerComponent: Footer }) => (
  <View>
    {children}
    <Footer />
  </View>
);

export default BottomSheet;
export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput, View as BottomSheetFooter };
