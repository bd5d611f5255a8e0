import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Category } from '@tendero/api';

import { useApi } from '../auth/SessionProvider';

export const categoryKeys = { all: ['categories'] };

export const getCategoriesOptions = (api: Api) =>
  queryOptions({ queryKey: categoryKeys.all, queryFn: api.categories.listCategories });

export const useCategories = () => useQuery(getCategoriesOptions(useApi()));

/** Renames the category with `id`, or creates one when `id` is undefined. */
export const useSaveCategory = () => {
  const { categories } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, name }: { id?: string; name: string }) =>
      id ? categories.updateCategory(id, { name }) : categories.createCategory({ name }),
    onSuccess: (savedCategory) => {
      queryClient.setQueryData<Category[]>(categoryKeys.all, (cachedCategories = []) => [
        ...new Map([...cachedCategories, savedCategory].map((category) => [category.id, category])).values(),
      ]);
    },
  });
};

export const useDeleteCategory = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useApi().categories.deleteCategory,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: categoryKeys.all }),
  });
};

export const useReorderCategories = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (categories: Category[]) => api.categories.reorderCategories({ ids: categories.map(({ id }) => id) }),
    // Mutations that share a scope run one after another, so the last move wins.
    scope: { id: 'reorderCategories' },
    onSuccess: (categories) => void queryClient.setQueryData(categoryKeys.all, categories),
    // The server refuses an order that has a category deleted by another member.
    onError: () => void queryClient.invalidateQueries({ queryKey: categoryKeys.all }),
  });
};
