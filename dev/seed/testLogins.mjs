/** One agent per state. The sign-in service lists them and the seed creates them. */
export const TEST_LOGINS = [
  {
    login: 'approved',
    description: 'Approved, with 8 weeks of history',
    fullName: 'Nadia Hassan',
    phone: '+1 202 555 0101',
    area: 'Riverside North',
    hasHistory: true,
  },
  {
    login: 'empty',
    description: 'Approved, no collections yet',
    fullName: 'Samuel Mensah',
    phone: '+1 202 555 0102',
    area: 'Old Market',
  },
  {
    login: 'not-started',
    description: 'Verification not started',
    fullName: 'Lina Farouk',
    phone: '+1 202 555 0103',
    kycStatus: 'not_started',
  },
  {
    login: 'pending',
    description: 'Verification in review',
    fullName: 'Tomás Rivera',
    phone: '+1 202 555 0104',
    kycStatus: 'pending',
  },
  {
    login: 'declined',
    description: 'Verification declined',
    fullName: 'Grace Wanjiru',
    phone: '+1 202 555 0105',
    kycStatus: 'declined',
    kycDeclineReason: 'The photo of the document was blurred.',
  },
  {
    login: 'suspended',
    description: 'Account suspended',
    fullName: 'Omar Said',
    phone: '+1 202 555 0106',
    area: 'Harbor',
    status: 'suspended',
  },
];
