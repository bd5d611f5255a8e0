import type { Http } from '../http';
import type { Category, Schemas } from '../types';

export const createCategoriesApi = (http: Http) => ({
  listCategories: () => http.get<Category[]>('/categories'),
  createCategory: (body: Schemas['CategoryInputRequest']) => http.post<Category>('/categories', body),
  updateCategory: (id: string, body: Schemas['CategoryInputRequest']) =>
    http.patch<Category>(`/categories/${id}`, body),
  deleteCategory: (id: string) => http.delete<void>(`/categories/${id}`),
  reorderCategories: (body: Schemas['CategoryOrderRequest']) => http.post<Category[]>('/categories/reorder', body),
});
