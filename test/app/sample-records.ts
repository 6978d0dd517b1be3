import { randomUUID } from 'node:crypto';
import { calculateTotalMinor } from '@steadykin/domain/commerce';
import type { AxiosInstance } from 'axios';

async function createOrder(api: AxiosInstance, { id, priceMinor }) {
  const { data: store } = await api.get('/store');
  const items = [{ productId: id, qty: 1, priceMinor }];
  const { data } = await api.post('/orders', {
    items,
    totalMinor: calculateTotalMinor(items, store.shippingFeeMinor),
    currency: 'USD',
    shippingAddress: {
      recipientName: 'Robin Lee',
      line1: '12 Oak Street',
      city: 'Raleigh',
      region: 'NC',
      postalCode: '27601',
      country: 'US',
    },
    paymentToken: 'tok_succeeds',
  });
  return data.id;
}

async function createQuestionnaireResult(api: AxiosInstance) {
  const { items } = (await api.get('/questionnaire?ageMonths=24')).data;
  const answers = items.map(item => item.concernAnswer);
  return (await api.post('/questionnaire/results', { childAgeMonths: 24, answers })).data.id;
}

async function createSchedule(api: AxiosInstance) {
  const id = randomUUID();
  const steps = [{ id: randomUUID(), symbol: 'snack', label: 'Snack', durationMin: 1 }];
  await api.put(`/visual-schedules/${id}`, { title: 'After school', kind: 'sequence', steps });
  return id;
}

/** Returns the id of one record for each screen that shows a single record. */
export async function createSampleRecords(api: AxiosInstance) {
  const getFirstItem = async (url: string) => (await api.get(url)).data.items[0];
  const createRecord = async (url: string, body: object) => (await api.post(url, body)).data.id;

  const product = await getFirstItem('/products');
  const finishedExam = await createRecord('/exams', { mode: 'practice', taskCode: 'A.1' });
  await api.post(`/exams/${finishedExam}/submit`);
  return {
    product: product.id,
    order: await createOrder(api, product),
    finishedExam,
    openExam: await createRecord('/exams', { mode: 'practice', taskCode: 'A.2' }),
    conversation: await createRecord('/conversations', {}),
    post: await createRecord('/posts', { topic: 'general', body: 'We had a calm morning today.' }),
    questionnaireResult: await createQuestionnaireResult(api),
    schedule: await createSchedule(api),
    guide: (await getFirstItem('/guides')).id,
    newsItem: (await getFirstItem('/news')).id,
    programme: (await getFirstItem('/programmes')).id,
    resource: (await getFirstItem('/resources?lat=35.78&lng=-78.64')).id,
    tip: (await getFirstItem('/admin/records/tips')).id,
    video: (await getFirstItem('/videos')).id,
  };
}
