import type { Http } from '../http';
import type { Schemas } from '../types';

export const createAuthApi = (http: Http) => ({
  signIn: (body: Schemas['SignInRequest']) => http.post<Schemas['Session']>('/auth/login', body),
  signOut: () => http.post<void>('/auth/logout'),
  getProfile: () => http.get<Schemas['Profile']>('/auth/me'),
  updateProfile: (body: Schemas['PatchedProfileChangeRequest']) => http.patch<Schemas['Profile']>('/auth/me', body),
  changePassword: (body: Schemas['PasswordChangeRequest']) => http.post<void>('/auth/password', body),
  requestPasswordReset: (body: Schemas['PasswordResetRequest']) => http.post<void>('/auth/password-reset', body),
});
