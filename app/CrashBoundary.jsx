import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { CrashScreen } from '../screens/CrashScreen';

/** Replaces the app with CrashScreen after a render error. It does not touch stored data. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    return this.state.hasCrashed ? <CrashScreen /> : this.props.children;
  }
}
