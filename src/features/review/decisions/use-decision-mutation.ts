import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import {
  hasProblemCode,
  isConnectionError,
  useApiMutation,
  type ApiRequest,
  type ApiResponse,
  type OperationId,
} from '@/lib/api';

export function isRevisionConflict(error: unknown): boolean {
  return hasProblemCode(error, 'revision_mismatch', 'inspection_approved');
}

/** Stays pending until the inspection has reloaded, so that the next decision starts from the new revision. */
export function useDecisionMutation<Id extends OperationId>(
  operationId: Id,
): UseMutationResult<ApiResponse<Id>, Error, ApiRequest<Id>> {
  const queryClient = useQueryClient();

  return useApiMutation(operationId, {
    async onSettled(_response, error) {
      if (isConnectionError(error)) return;
      await queryClient.invalidateQueries({ queryKey: ['getInspection'] }, { cancelRefetch: false });
    },
  });
}
