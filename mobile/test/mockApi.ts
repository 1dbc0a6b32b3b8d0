import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

/**
 * Answers the requests of every axios client, and records them in `history`. It is reset before
 * each test. A request without a handler gets a 404.
 */
export const mockApi = new MockAdapter(axios);
