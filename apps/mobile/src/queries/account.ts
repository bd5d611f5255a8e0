import { useMutation } from '@tanstack/react-query';

import { useApi, useSession } from '../auth/SessionProvider';

export const useSignIn = () => {
  const { api, startSession } = useSession();
  return useMutation({ mutationFn: api.auth.signIn, onSuccess: startSession });
};

export const useUpdateProfile = () => {
  const { api, setMembership } = useSession();
  return useMutation({ mutationFn: api.auth.updateProfile, onSuccess: ({ member }) => setMembership(member) });
};

export const useCheckMembership = () => {
  const { api, setMembership } = useSession();
  return useMutation({ mutationFn: api.auth.getProfile, onSuccess: ({ member }) => setMembership(member) });
};

export const useChangePassword = () => useMutation({ mutationFn: useApi().auth.changePassword });

export const useRequestPasswordReset = () => useMutation({ mutationFn: useApi().auth.requestPasswordReset });
