import type { Http } from '../http';
import type { Member, Schemas } from '../types';

export const createTeamApi = (http: Http) => ({
  listMembers: () => http.get<Member[]>('/members'),
  addMember: (body: Schemas['NewMemberRequest']) => http.post<Member>('/members', body),
  updateMember: (id: string, body: Schemas['PatchedMemberChangeRequest']) => http.patch<Member>(`/members/${id}`, body),
  removeMember: (id: string) => http.delete<void>(`/members/${id}`),
  getInviteCode: () => http.get<Schemas['InviteCode']>('/business/invite-code'),
  regenerateInviteCode: () => http.post<Schemas['InviteCode']>('/business/invite-code'),
});
