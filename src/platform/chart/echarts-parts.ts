// Each part registers itself. Metro would bundle every chart of `echarts/charts`.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/pie';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/gridSimple';
