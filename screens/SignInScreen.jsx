import { View } from 'react-native';

import { BrandHero } from '../components/auth/BrandHero';
import { SignInPanel } from '../components/auth/SignInPanel';
import { layout } from '../styles/layout';

export function SignInScreen() {
  return (
    <View style={layout.fill}>
      <BrandHero />
      <SignInPanel />
    </View>
  );
}
