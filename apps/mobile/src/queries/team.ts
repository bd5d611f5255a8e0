import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@tendero/api';

import { useApi, useSession } from '../auth/SessionProvider';

const teamKeys = {
  members: ['team', 'members'],
  inviteCode: ['team', 'inviteCode'],
};

export const useMembers = () => useQuery({ queryKey: teamKeys.members, queryFn: useApi().team.listMembers });

const useTeamMutation = <Input, Result>(mutationFn: (input: Input) => Promise<Result>) => {
  const queryClient = useQueryClient();
  const { refreshMembership } = useSession();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: teamKeys.members });
      // The owner may have changed their own membership.
      void refreshMembership();
    },
  });
};

export const useAddMember = () => useTeamMutation(useApi().team.addMember);

export const useUpdateMember = () => {
  const api = useApi();
  return useTeamMutation(({ id, changes }: { id: string; changes: Schemas['PatchedMemberChangeRequest'] }) =>
    api.team.updateMember(id, changes),
  );
};

export const useRemoveMember = () => useTeamMutation(useApi().team.removeMember);

export const useInviteCode = () => useQuery({ queryKey: teamKeys.inviteCode, queryFn: useApi().team.getInviteCode });

export const useRegenerateInviteCode = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useApi().team.regenerateInviteCode,
    onSuccess: (inviteCode) => void queryClient.setQueryData(teamKeys.inviteCode, inviteCode),
  });
};
