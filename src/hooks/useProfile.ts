import type {User} from '@sillage/domain/users/user';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {PROFILE_KEY} from '@/cache/queryKeys';

/** For screens behind profile setup. `MemberGate` keeps the query live. */
export function useProfile(): User {
  const {data} = useQuery<User | null>({queryKey: PROFILE_KEY, queryFn: skipToken});
  // Deleting the account erases the profile just before its screens unmount.
  const [profileAtMount] = useState(data);
  const profile = data ?? profileAtMount;
  if (!profile) {
    throw new Error('useProfile requires a loaded profile');
  }
  return profile;
}
