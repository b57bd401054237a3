import type {Locale} from '@sillage/domain/users/locale';
import {onAuthStateChanged, signInWithCustomToken, signOut} from 'firebase/auth';
import type {Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class AuthService {
  constructor(private readonly firebase: FirebaseClient) {}

  requestCode(email: string, locale: Locale): Promise<void> {
    return this.firebase.callFunction('requestSignInCode', {email, locale});
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    const {token} = await this.firebase.callFunction('verifySignInCode', {email, code});
    await signInWithCustomToken(this.firebase.auth, token);
  }

  signOut(): Promise<void> {
    return signOut(this.firebase.auth);
  }

  watchUserId(listener: (userId: string | null) => void): Unsubscribe {
    return onAuthStateChanged(this.firebase.auth, (user) => listener(user?.uid ?? null));
  }
}
