import { openDevPage } from '#test/support/dev-page.js'

let devPage

beforeAll(async () => { devPage = await openDevPage() })
afterAll(() => devPage.close())

test('dragging a ruler to the left with a pointer raises its value', async () => {
  const phone = devPage.getPhone(1)
  await phone.tap('Solo')
  await phone.tap('Exposure bias')
  const ruler = phone.screen.getByRole('slider', { name: 'Exposure bias' })
  const { x, y, width, height } = await ruler.boundingBox()
  const { mouse } = devPage.page

  await mouse.move(x + 0.75 * width, y + height / 2)
  await mouse.down()
  await mouse.move(x + 0.25 * width, y + height / 2, { steps: 10 })
  await mouse.up()

  // Half the ruler's width spans a little over 2 EV.
  expect(await ruler.getAttribute('aria-valuetext')).toMatch(/^\+2\.\d$/)
})
